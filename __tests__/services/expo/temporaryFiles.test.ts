import { deleteAbandonedFiles } from '../../../src/services/expo/temporaryFiles';
import { bytesByUri, File } from '../../support/expoFileSystemMock';

jest.mock('expo-file-system', () => jest.requireActual('../../support/expoFileSystemMock'));

it('deletes only the abandoned files that no other app may be reading', () => {
  new File('/cache/Camera/photo.jpg').create();
  new File('/cache/outgoing/1/CV.pdf').create();

  deleteAbandonedFiles();

  expect([...bytesByUri.keys()]).toEqual(['/cache/outgoing/1/CV.pdf']);
});
