// Photos, from the picker to the private folder and out again.
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  expectNoText,
  expectText,
  launch,
  launchWith,
  openItem,
  restart,
  tap,
  type,
} from './support/app';
import { inDays, item, saved, savedItem } from './support/data';
import { disk, filesUnder } from './support/files';
import { backupExclusion, codedError, PHOTO_FOLDER, picked, picker } from './support/libraries';
import { isIos } from './support/system';

const allFiles = () => filesUnder('file:');

beforeEach(async () => {
  await launchWith([item('License', { dueDate: inDays(9) })]);
  await openItem('License');
});

async function saveWithPhoto(): Promise<void> {
  await tap('Camera');
  await tap('Save');
  expect(allFiles()).toHaveLength(1);
}

test('only a long side over 2000 is resized, all is JPEG 0.8, and no copy is left', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(
    picked(
      { width: 4000, height: 3000 },
      { width: 1500, height: 3000 },
      { width: 2000, height: 900 },
      { width: 640, height: 480 },
    ),
  );
  await tap('Library');
  await tap('Save');

  const sizes = [
    { width: 2000, height: 1500 },
    { width: 1000, height: 2000 },
    { width: 2000, height: 900 },
    { width: 640, height: 480 },
  ];
  const { photos } = await saved();
  expect(photos).toMatchObject(sizes);
  expect(allFiles()).toEqual(photos.map(({ filePath }) => PHOTO_FOLDER + filePath));
  expect([...disk.values()].map((content) => JSON.parse(content))).toEqual(
    sizes.map((size) => ({ ...size, format: 'jpeg', compress: 0.8 })),
  );
  expect(picker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('a file that is no image is reported, and its copy deleted', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(picked({ width: 1, height: 1 }));
  allFiles().forEach((uri) => disk.set(uri, 'not an image'));
  await tap('Library');
  expectText(/^The photo could not be added/);
  expect(allFiles()).toEqual([]);
});

test.each([
  ['the request', () => picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false })],
  [
    'the launch',
    () => picker.launchCameraAsync.mockRejectedValue(codedError('ERR_USER_REJECTED_PERMISSIONS')),
  ],
])('access denied at %s is explained, with a button to the settings', async (_step, deny) => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockClear().mockResolvedValue();
  deny();
  await tap('Camera');
  expectText(/not allowed to use the camera/);
  await tap('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);

  await type('Notes', 'Still works');
  await tap('Save');
  expect(await savedItem('License')).toMatchObject({ notes: 'Still works' });
});

test('a cancelled edit leaves no file', async () => {
  await tap('Camera');
  expect(allFiles()).toHaveLength(1);
  await tap('Back');
  await tap('Discard');
  expect(allFiles()).toEqual([]);
});

test('a photo deleted in the viewer goes only with Save', async () => {
  await saveWithPhoto();
  for (const [steps, filesLeft] of [
    [['Back', 'Discard'], 1],
    [['Save'], 0],
  ] as const) {
    await openItem('License');
    await tap('Photo 1');
    await tap('Delete photo');
    for (const step of steps) await tap(step);
    expect(allFiles()).toHaveLength(filesLeft);
  }
});

test('deleting an item deletes its files', async () => {
  await saveWithPhoto();
  await openItem('License');
  await tap('Delete');
  expectText(/Its 1 photo will be deleted too/);
  await tap('Delete');
  expectNoText('Edit item');
  expect(allFiles()).toEqual([]);
});

if (isIos) {
  test('the folder is kept out of iCloud after a save and at each launch', async () => {
    await saveWithPhoto();
    expect(backupExclusion.exclude.mock.calls).toEqual([[PHOTO_FOLDER]]);
    await restart();
    expect(backupExclusion.exclude.mock.calls).toEqual([[PHOTO_FOLDER], [PHOTO_FOLDER]]);
  });
} else {
  test('an edit resumes after Android ends the app for the camera', async () => {
    await type('Notes', 'Front and back');
    await tap('Camera');
    picker.launchCameraAsync.mockReturnValue(new Promise(() => undefined));
    await tap('Camera');

    // An app that is ended cleans nothing up, so what unmounting deletes is put back.
    const files = [...disk];
    await screen.unmountAsync();
    files.forEach(([uri, content]) => disk.set(uri, content));
    picker.getPendingResultAsync.mockResolvedValueOnce(picked({ width: 800, height: 600 }));
    await launch();

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Front and back');
    expect(screen.getAllByTestId('photo')).toHaveLength(2);
    await tap('Save');
    await restart();
    expectNoText('Edit item');
    expect(await saved()).toMatchObject({
      items: [{ notes: 'Front and back' }],
      photos: [{ width: 2000 }, { width: 800 }],
    });
    expect(allFiles()).toHaveLength(2);
  });
}
