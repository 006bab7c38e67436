type MediabunnyModule = typeof import('mediabunny');

declare const Mediabunny: MediabunnyModule;
declare const MediabunnyAacEncoder: typeof import('@mediabunny/aac-encoder');

let modulePromise: Promise<MediabunnyModule> | undefined;

function loadScript(src: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = src;
    script.onload = () => resolve();
    script.onerror = () => reject(new Error(`cannot load script ${src}`));
    document.head.append(script);
  });
}

async function loadScripts(): Promise<MediabunnyModule> {
  await loadScript('/vendor/mediabunny.js');
  // Chromium's WebCodecs has no AAC encoder on Linux.
  await loadScript('/vendor/aac-encoder.js');
  MediabunnyAacEncoder.registerAacEncoder();
  return Mediabunny;
}

/** Loads the library on first use, because most page loads never encode media. */
export function loadMediabunny(): Promise<MediabunnyModule> {
  modulePromise ??= loadScripts().catch(error => {
    modulePromise = undefined;
    throw error;
  });
  return modulePromise;
}
