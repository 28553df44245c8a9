// Bindings to the C API of Open Image Denoise 2.
import koffi from 'koffi';

const DEVICE_TYPE_CPU = 1;
const QUALITY_BALANCED = 5;
const FORMAT_FLOAT3 = 3;
const PIXEL_BYTE_COUNT = 4 * Float32Array.BYTES_PER_ELEMENT;

const library = koffi.load(process.env.OIDN_LIBRARY_PATH ?? 'libOpenImageDenoise.so.2');
const newDevice = library.func('void *oidnNewDevice(int type)');
const commitDevice = library.func('void oidnCommitDevice(void *device)');
const getDeviceError = library.func('int oidnGetDeviceError(void *device, _Out_ const char **message)');
const releaseDevice = library.func('void oidnReleaseDevice(void *device)');
const newFilter = library.func('void *oidnNewFilter(void *device, const char *type)');
const setFilterBool = library.func('void oidnSetFilterBool(void *filter, const char *name, bool value)');
const setFilterInt = library.func('void oidnSetFilterInt(void *filter, const char *name, int value)');
const setFilterImage = library.func(
  'void oidnSetSharedFilterImage(void *filter, const char *name, void *pixels, int format, size_t width, size_t height, size_t byteOffset, size_t pixelByteStride, size_t rowByteStride)',
);
const commitFilter = library.func('void oidnCommitFilter(void *filter)');
const executeFilter = library.func('void oidnExecuteFilter(void *filter)');
const releaseFilter = library.func('void oidnReleaseFilter(void *filter)');

/** Returns a copy of `color` with its RGB channels denoised. Each buffer is a `width` x `height` RGBA Float32Array. */
export function denoiseImage(color, { albedo, normal, width, height }) {
  const output = color.slice();
  const device = newDevice(DEVICE_TYPE_CPU);
  commitDevice(device);
  const filter = newFilter(device, 'RT');
  for (const [name, pixels] of Object.entries({ color, albedo, normal, output })) {
    setFilterImage(filter, name, pixels, FORMAT_FLOAT3, width, height, 0, PIXEL_BYTE_COUNT, PIXEL_BYTE_COUNT * width);
  }
  setFilterBool(filter, 'hdr', true);
  setFilterInt(filter, 'quality', QUALITY_BALANCED);
  commitFilter(filter);
  executeFilter(filter);

  const message = [null];
  if (getDeviceError(device, message) !== 0) {
    throw new Error(`Open Image Denoise failed: ${message[0]}`);
  }
  releaseFilter(filter);
  releaseDevice(device);
  return output;
}
