// Files and the system's sheets, as the modules' native source has them in Expo Go, which is the stricter case.
import { screen } from '@testing-library/react-native';
import { Platform, Share, StyleSheet } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

const mockCache = 'file:///cache/ExperienceData/weekboard';
/** On Android, the picker and the PDF maker write to Expo Go's own cache, and not to the app's part of it. */
const mockModulesCache = Platform.OS === 'android' ? 'file:///cache' : mockCache;
const mockDocument = Platform.OS === 'android' ? 'content://downloads/document/7' : 'file:///provider/7';
const mockFiles = new Map<string, Buffer>();
const mockPhone = { documentName: '', shared: [] as { uri?: string; mimeType?: string; content: Buffer }[] };

/** What the share sheet has offered, with nothing of the app's lying over it. */
export const shared = mockPhone.shared;

/** The user will choose this in the picker. */
export function offerDocument(name: string, content: Buffer): void {
  mockPhone.documentName = name;
  mockFiles.set(mockDocument, content);
}

function mockAllowed(uri: string): string {
  if (!uri.startsWith(`${mockCache}/`) && !uri.startsWith('content:')) throw new Error(`Missing permission for ${uri}`);
  return uri;
}

/** iOS presents from a view controller, and a FullWindowOverlay lies on the window, over them all. */
async function mockPresent(): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve, 100));
  for (const overlay of screen.UNSAFE_queryAllByType(FullWindowOverlay)) {
    const { opacity, pointerEvents } = StyleSheet.flatten(overlay.props.children.props.style) ?? {};
    if (opacity !== 0 || pointerEvents !== 'none') throw new Error('The system’s sheet lies under one of the app’s');
  }
}

jest.mock('expo-file-system', () => ({
  Paths: {
    get cache() {
      return mockCache;
    },
  },
  File: class {
    uri: string;
    constructor(...parts: string[]) {
      this.uri = parts.join('/');
    }
    get size() {
      return mockFiles.get(this.uri).length;
    }
    async arrayBuffer() {
      return Uint8Array.from(mockFiles.get(mockAllowed(this.uri))).buffer;
    }
    create() {}
    write(content, options) {
      mockFiles.set(mockAllowed(this.uri), Buffer.from(content, options?.encoding));
    }
  },
}));
jest.mock('expo-document-picker', () => ({
  async getDocumentAsync({ copyToCacheDirectory = true } = {}) {
    await mockPresent();
    const uri = copyToCacheDirectory ? `${mockModulesCache}/DocumentPicker/1` : mockDocument;
    mockFiles.set(uri, mockFiles.get(mockDocument));
    return { assets: [{ uri, name: mockPhone.documentName }] };
  },
}));
jest.mock('expo-print', () => ({
  // The page stands for its PDF.
  printToFileAsync: jest.fn(async ({ html, base64 }) => {
    const uri = `${mockModulesCache}/Print/1.pdf`;
    mockFiles.set(uri, Buffer.from(html));
    return { uri, base64: base64 ? mockFiles.get(uri).toString('base64') : undefined };
  }),
}));
jest.mock('expo-sharing', () => ({
  async shareAsync(uri, { mimeType }) {
    await mockPresent();
    mockPhone.shared.push({ uri, mimeType, content: mockFiles.get(mockAllowed(uri)) });
  },
}));

beforeEach(() => {
  shared.length = 0;
  jest.spyOn(Share, 'share').mockImplementation(async ({ message }) => {
    await mockPresent();
    shared.push({ content: Buffer.from(message) });
    return { action: 'sharedAction' };
  });
});
