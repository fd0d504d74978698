import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { fileSharing } from '../fileSharing';
import { createPdfService } from '../pdf';

const mockUris = new Set<string>();
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  function Entry(...parts) {
    const uri = parts.map((part) => part.uri ?? part).join('/');
    return {
      uri,
      get exists() {
        return mockUris.has(uri);
      },
      create: () => undefined,
      delete: () => mockUris.delete(uri),
      move: async (target) => mockUris.delete(uri) && mockUris.add(target.uri),
    };
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'cache' } };
});

const SOURCE = { fileName: 'summary.pdf', html: '<p>Summary</p>' };

beforeEach(() => {
  jest.useFakeTimers();
  mockUris.clear();
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    mockUris.add('cache/Print/1.pdf');
    return { uri: 'cache/Print/1.pdf', numberOfPages: 1 };
  });
});

test('shares an A4 file under its name, and deletes it five minutes after the latest share', async () => {
  const service = createPdfService(fileSharing);
  await service.sharePdf(SOURCE);
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: '<p>Summary</p>', width: 595, height: 842 }),
  );
  expect(shareAsync).toHaveBeenCalledWith('cache/shared-files/summary.pdf', {
    mimeType: 'application/pdf',
    dialogTitle: 'summary.pdf',
  });
  jest.advanceTimersByTime(200_000);
  await service.sharePdf(SOURCE);
  jest.advanceTimersByTime(299_999);
  expect([...mockUris]).toEqual(['cache/shared-files/summary.pdf']);
  jest.advanceTimersByTime(1);
  expect([...mockUris]).toEqual([]);
});

test('deletes the printed file when sharing fails before taking it', async () => {
  const shareFile = () => Promise.reject(new Error('disk full'));
  await expect(createPdfService({ ...fileSharing, shareFile }).sharePdf(SOURCE)).rejects.toThrow(
    'disk full',
  );
  expect([...mockUris]).toEqual([]);
});
