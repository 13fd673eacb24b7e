import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';

// expo-camera would fetch the decoder from a CDN. zxing-wasm is pinned to the version that
// barcode-detector was built against.
prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoder).uri } });
