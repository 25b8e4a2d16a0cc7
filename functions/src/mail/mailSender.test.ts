import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";
import { startSmtpServer } from "../../../dev/mail/smtpServer";
import { createMailSender } from "./mailSender";

const MESSAGE = {
	to: "owner@example.com",
	subject: "رمز الدخول",
	text: "مرحباً\n",
	html: "<p>مرحباً</p>\n",
};

const handleMessage = jest.fn();
const unresponsiveServer = createServer((socket) => socket.resume());
let smtpServer: Awaited<ReturnType<typeof startSmtpServer>>;

beforeAll(async () => {
	smtpServer = await startSmtpServer(0, handleMessage);
	await once(unresponsiveServer.listen(0, "127.0.0.1"), "listening");
});
beforeEach(() => handleMessage.mockClear());
afterAll(async () => {
	unresponsiveServer.close();
	await smtpServer.close();
});

function createSender(port: number, options = {}) {
	return createMailSender({
		smtpUrl: `smtp://127.0.0.1:${port}`,
		fromAddress: "no-reply@wijha.test",
		...options,
	});
}

it("delivers Arabic text unchanged", async () => {
	await createSender(smtpServer.port, { requiresTls: false })(MESSAGE);

	expect(handleMessage).toHaveBeenCalledWith(MESSAGE);
});

it("sends nothing to a server without TLS by default", async () => {
	await expect(createSender(smtpServer.port)(MESSAGE)).rejects.toMatchObject({ code: "ETLS" });

	expect(handleMessage).not.toHaveBeenCalled();
});

it("rejects when the server does not answer within stepTimeoutMs", async () => {
	const { port } = unresponsiveServer.address() as AddressInfo;

	await expect(createSender(port, { stepTimeoutMs: 50 })(MESSAGE)).rejects.toMatchObject({
		code: "ETIMEDOUT",
	});
});
