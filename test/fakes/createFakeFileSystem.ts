import type { RelativePath } from '@/types/report';
import type { ImageSize } from '@/types/services';

export interface FakeImage extends ImageSize {
  format: 'jpeg' | 'png';
}

/** A 12-megapixel portrait photo. */
const CAPTURED_IMAGE: FakeImage = { widthPx: 3024, heightPx: 4032, format: 'jpeg' };

/**
 * Files as text, with synchronous access that bypasses the logs and the faults. An image file holds
 * the JSON of a `FakeImage`.
 */
export function createFakeFileSystem() {
  const storedFiles = new Map<RelativePath, string>();
  const temporaryFiles = new Map<string, string>();
  let documentDirectory = 'file:///container-1/Documents/';
  let temporaryFileCount = 0;

  function createTemporaryFile(content: string, extension: string) {
    const uri = `file:///cache/${++temporaryFileCount}.${extension}`;
    temporaryFiles.set(uri, content);
    return uri;
  }

  /** Throws unless `uri` names a temporary file or one in the current document directory. */
  function readUri(uri: string) {
    const content = uri.startsWith(documentDirectory)
      ? storedFiles.get(uri.slice(documentDirectory.length))
      : temporaryFiles.get(uri);
    if (content === undefined) throw new Error(`File ${uri} does not exist.`);
    return content;
  }

  return {
    /** Contents by path relative to the document directory. */
    storedFiles,
    /** Contents by URI. */
    temporaryFiles,
    createTemporaryFile,
    readUri,
    getUri: (path: RelativePath) => documentDirectory + path,
    readImage: (uri: string): FakeImage => JSON.parse(readUri(uri)),
    createTemporaryImage(overrides: Partial<FakeImage> = {}) {
      const image = { ...CAPTURED_IMAGE, ...overrides };
      return createTemporaryFile(JSON.stringify(image), image.format);
    },
    listStoredFiles: () => [...storedFiles.keys()].sort(),
    listTemporaryFiles: () => [...temporaryFiles.keys()],
    /** Moves all stored files, as an iOS update does. `uri` ends with a slash. */
    setDocumentDirectory(uri: string) {
      documentDirectory = uri;
    },
  };
}

export type FakeFileSystem = ReturnType<typeof createFakeFileSystem>;
