import { createBlockEdit, createPageFieldsEdit, findMediaId } from "@wijha/domain";
import { createTestLink, createTestLinks } from "@wijha/domain/test";
import sharp from "sharp";
import type { SeededAccount } from "../../dev/seed/createAccount";
import {
	createOwner,
	dependencies,
	readServerDocuments,
	readServerPage,
} from "../e2e/support/backend";
import { type EmulatorDevice, startEmulatorDevice } from "./emulatorDevice";

const devices: EmulatorDevice[] = [];

afterEach(() => Promise.all(devices.splice(0).map((device) => device.close())));

async function startDevice(account: SeededAccount): Promise<EmulatorDevice> {
	const device = await startEmulatorDevice(account);
	devices.push(device);
	return device;
}

it("converges two devices that write at the same time", async () => {
	const account = await createOwner();
	const [phone, tablet] = [await startDevice(account), await startDevice(account)];
	const links = createTestLinks(2);

	phone.page.dispatchEdits([createBlockEdit(links[0]), createPageFieldsEdit({ themeId: "oud" })]);
	tablet.page.dispatchEdits([createBlockEdit(links[1]), createPageFieldsEdit({ themeId: "rose" })]);
	const [phoneState, tabletState] = await Promise.all(
		devices.map((device) =>
			device.waitForState(
				({ content, syncStatus }) => content.blocks.length === 2 && syncStatus === "saved",
			),
		),
	);

	expect(phoneState.content).toEqual(tabletState.content);
	expect(await readServerPage(account.uid)).toMatchObject(phoneState.content.page);
});

it("delivers the rest of a batch when the rules deny a paid field", async () => {
	const account = await createOwner();
	const { page, waitForState } = await startDevice(account);

	page.dispatchEdits([
		createPageFieldsEdit({ hideBadge: true }),
		createBlockEdit(createTestLink()),
	]);
	const state = await waitForState(({ rejectedDocumentIds }) => rejectedDocumentIds.size > 0);

	expect(state.rejectionReasons).toEqual(new Map([["page", "refused"]]));
	expect(await readServerDocuments(account.uid, "blocks")).toEqual([createTestLink()]);
});

it("stores a picked avatar through uploadMedia", async () => {
	const account = await createOwner();
	const { page, pickImage, waitForState } = await startDevice(account);
	const image = await sharp({ create: { width: 8, height: 8, channels: 3, background: "teal" } })
		.jpeg()
		.toBuffer();

	page.dispatchEdits([createPageFieldsEdit({ avatarUrl: pickImage(image.toString("base64")) })]);
	await waitForState(({ syncStatus }) => syncStatus === "saved");

	const mediaId = findMediaId((await readServerPage(account.uid)).avatarUrl);
	const mediaDocument = await dependencies.firestore.doc(`media/${mediaId}`).get();
	expect(mediaDocument.data()).toMatchObject({ pageId: account.uid, kind: "avatar" });
});
