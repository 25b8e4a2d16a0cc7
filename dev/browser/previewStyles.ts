const STYLE_RULES = [
	"textarea { field-sizing: content }",
	"* { scrollbar-width: none }",
	// Under `display: none`, FlashList measures each row as empty and mounts them all.
	'[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden }',
];

/** As on a phone, a multiline field grows with its text, scrollbars take no space and a covered screen keeps its layout. */
export function addPreviewStyles(): void {
	const textContent = STYLE_RULES.join("\n");
	document.head.append(Object.assign(document.createElement("style"), { textContent }));
}
