import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import wasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

// Skia reads its WebAssembly module when it is imported, so the app is imported after it.
await LoadSkiaWeb({ locateFile: () => wasmUrl });
const { mount } = await import('./mount');
mount();
