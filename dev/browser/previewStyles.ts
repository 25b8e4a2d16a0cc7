/** As on a phone, a multiline field grows with its text and scrollbars take no space. */
export function addPreviewStyles(): void {
	const textContent = "textarea { field-sizing: content } * { scrollbar-width: none }";
	document.head.append(Object.assign(document.createElement("style"), { textContent }));
}
