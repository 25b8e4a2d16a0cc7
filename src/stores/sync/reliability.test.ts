import {
	applyPageEdit,
	createBlockEdit,
	createDeleteEdit,
	createMenuItemEdit,
	type PageContent,
	type PageEdit,
} from "@wijha/domain";
import { createTestContent, createTestItem, createTestLink } from "@wijha/domain/test";
import { groupBy, uniq } from "es-toolkit";
import fc from "fast-check";
import { type FakeServer, LATENCY_MS } from "../test/fakeServer";
import { createBioEdit, runPendingWork, startSyncedDevice } from "../test/testDevice";
import { getEditDocumentId } from "./editQueue";
import { DEBOUNCE_DELAY_MS } from "./syncEngine";

const editArbitrary = fc.record({
	type: fc.constant("edit"),
	kind: fc.constantFrom("bio", "setLink", "deleteLink", "setItem", "deleteItem"),
	documentNumber: fc.nat(2),
});

function createStepArbitrary<Value>(type: string, ...values: Value[]) {
	return fc.constantFrom(...values).map((value) => ({ type, value }));
}

const stepArbitrary = fc.oneof(
	{ weight: 6, arbitrary: editArbitrary },
	{
		weight: 6,
		arbitrary: createStepArbitrary(
			"wait",
			LATENCY_MS,
			DEBOUNCE_DELAY_MS,
			DEBOUNCE_DELAY_MS + LATENCY_MS,
			5000,
		),
	},
	createStepArbitrary("setOnline", true, true, false),
	createStepArbitrary("setFault", "none", "requestLost", "responseLost"),
	createStepArbitrary("setSnapshotLatency", LATENCY_MS / 2, 3000),
	createStepArbitrary("denyDocument", "page", "link-0", "item-0", null),
	fc.constant({ type: "restart" }),
	fc.constant({ type: "flush" }),
);

/** Each edit carries its step's index as text, which identifies it among the applied edits. */
function createEdit(
	{ kind, documentNumber },
	stepIndex: number,
	getImageUrl: (base64: string) => string,
): PageEdit {
	const text = { ar: "", en: String(stepIndex) };
	const [linkId, itemId] = [`link-${documentNumber}`, `item-${documentNumber}`];
	if (kind === "bio") return createBioEdit(text.en);
	if (kind === "setLink") return createBlockEdit(createTestLink({ id: linkId, label: text }));
	if (kind === "deleteLink") return createDeleteEdit("blocks", linkId);
	if (kind === "deleteItem") return createDeleteEdit("menuItems", itemId);
	const photoUrl = getImageUrl(`photo-${stepIndex}`);
	return createMenuItemEdit(createTestItem({ id: itemId, name: text, photoUrl }));
}

async function runSteps(steps) {
	let { server, device, page } = await startSyncedDevice();
	for (const [stepIndex, step] of steps.entries()) {
		const { type, value } = step;
		if (type === "edit") page.dispatchEdits([createEdit(step, stepIndex, device.pickImage)]);
		if (type === "wait") await jest.advanceTimersByTimeAsync(value);
		if (type === "setOnline") device.setOnline(value);
		if (type === "setFault") device.network.fault = value;
		if (type === "setSnapshotLatency") device.network.snapshotLatencyMs = value;
		if (type === "denyDocument") server.isEditDenied = (edit) => getEditDocumentId(edit) === value;
		if (type === "restart") page = await device.startAsOwner();
		if (type === "flush") page.flushEdits();
	}

	server.isEditDenied = () => false;
	device.network.snapshotLatencyMs = 3000;
	device.setOnline(true);
	for (const documentId of page.getPageState().rejectedDocumentIds)
		page.retryRejectedEdit(documentId);
	await runPendingWork();
	await page.close();
	return { server, device, pageState: page.getPageState() };
}

/** Returns the content after `steps` without faults, with each photo's data in place of its URL. */
function computeExpectedContent(steps): PageContent {
	return steps
		.flatMap((step, index) => (step.type === "edit" ? [createEdit(step, index, String)] : []))
		.reduce(applyPageEdit, createTestContent());
}

function inlinePhotos({ page: { content }, media }: FakeServer): PageContent {
	const menuItems = content.menuItems.map((item) => ({
		...item,
		photoUrl: media.files.get(item.photoUrl),
	}));
	return { ...content, menuItems };
}

/** Returns, for each document, the step indexes of its writes in the order that the server applied them. */
function listAppliedStepIndexes(server: FakeServer): number[][] {
	const writes = server.appliedBatches
		.flatMap(({ edits }) => edits)
		.filter(({ type }) => type !== "deleteDocument");
	return Object.values(groupBy(writes, getEditDocumentId)).map((edits) =>
		edits.map(({ fields, document }) =>
			Number((fields?.bio ?? document.label ?? document.name).en),
		),
	);
}

it("loses, duplicates and reorders nothing under restarts, disconnects, lost acknowledgements and rejections", async () => {
	const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 80, size: "max" });
	const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
		const { server, device, pageState } = await runSteps(steps);

		expect(inlinePhotos(server)).toEqual(computeExpectedContent(steps));
		expect(pageState).toMatchObject({ content: server.page.content, syncStatus: "saved" });
		expect(device.files.size).toBe(0);
		for (const stepIndexes of listAppliedStepIndexes(server)) {
			expect(stepIndexes).toEqual(uniq(stepIndexes).sort((left, right) => left - right));
		}
	});

	await fc.assert(property, { seed: 1, numRuns: 150 });
});
