declare function CanvasKitInit(): Promise<{
	GetWebGLContext(canvas: HTMLCanvasElement, options?: object): number;
}>;

/** Loads Skia's WebAssembly build from dev/public. Skia's own LoadSkiaWeb breaks the iOS bundle. */
export async function loadCanvasKit(): Promise<void> {
	await new Promise((resolve, reject) => {
		document.head.append(
			Object.assign(document.createElement("script"), {
				src: "/canvaskit.js",
				onload: resolve,
				onerror: reject,
			}),
		);
	});
	const canvasKit = await CanvasKitInit();
	const createWebGlContext = canvasKit.GetWebGLContext;
	// view-shot copies a canvas after its frame was presented, when WebGL has by default cleared it.
	canvasKit.GetWebGLContext = (canvas, options) =>
		createWebGlContext(canvas, { ...options, preserveDrawingBuffer: 1 });
	Object.assign(globalThis, { CanvasKit: canvasKit });
}
