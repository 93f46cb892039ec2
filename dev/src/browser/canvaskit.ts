declare global {
  var CanvasKitInit: () => Promise<unknown>;
}

/** Without this attribute, a WebGL canvas is blank when the share card is captured. */
function preserveDrawingBuffers(): void {
  const { getContext } = HTMLCanvasElement.prototype;
  Object.assign(HTMLCanvasElement.prototype, {
    getContext(this: HTMLCanvasElement, contextId: string, options?: object) {
      const attributes = { ...options, preserveDrawingBuffer: true };
      return Reflect.apply(getContext, this, [contextId, attributes]);
    },
  });
}

/** Uses a script tag because importing Skia's own loader breaks the native bundles. */
export async function loadCanvasKit(): Promise<void> {
  preserveDrawingBuffers();
  await new Promise((onload, onerror) => {
    document.head.append(
      Object.assign(document.createElement('script'), { src: '/canvaskit.js', onload, onerror }),
    );
  });
  Object.assign(globalThis, { CanvasKit: await globalThis.CanvasKitInit() });
}
