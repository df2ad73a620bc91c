// Runs on the in-memory file system that expo-file-system publishes for Jest.

import {Directory, File, Paths} from 'expo-file-system';
import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import Share from 'react-native-share';

import {fileExporter} from './exporter';
import {pickFiles} from './picker';
import {fileStorage, getExportDirectory} from './storage';

// These packages need native code at import, and publish no test double.
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('react-native-image-picker', () => ({launchCamera: jest.fn(), launchImageLibrary: jest.fn()}));

const PATH = {directory: 'uploads', name: 'queued.bin'} as const;
const FILE_TEXT = 'Quarterly figures';

async function createLocalFile() {
    const file = new File(Paths.cache, crypto.randomUUID());
    await file.write(FILE_TEXT);
    return {uri: file.uri, name: 'report.pdf', mimeType: 'application/pdf'};
}

beforeEach(async () => {
    jest.mocked(Share.open).mockReset().mockResolvedValue({success: true});
    await fileStorage.deleteAllFiles();
});

it('reads a range of appended bytes', async () => {
    await fileStorage.appendBytes(PATH, Uint8Array.of(1, 2));
    await fileStorage.appendBytes(PATH, Uint8Array.of(3));

    const file = await fileStorage.openFile(PATH, '');

    expect([...await file.readBytes(1, 10)]).toEqual([2, 3]);
});

it("keeps an imported file when the picker's copy is released", async () => {
    const {uri} = await createLocalFile();
    jest.mocked(launchImageLibrary).mockResolvedValue({assets: [{uri, fileName: 'site.jpg', type: 'image/jpeg'}]});
    const [pickedFile] = await pickFiles('library');
    await fileStorage.importFile(pickedFile.uri, PATH);

    pickedFile.release();

    expect([new File(uri).exists, await fileStorage.listFileNames('uploads')]).toEqual([false, [PATH.name]]);
});

it("deletes only the image picker's surplus copies", async () => {
    const copies = ['earlier', 'returned', 'surplus'].map((name) => new File(Paths.cache, `rn_image_picker_lib_temp_${name}.mp4`));
    const [earlierCopy, returnedCopy, surplusCopy] = copies;
    earlierCopy.create();
    jest.mocked(launchImageLibrary).mockImplementation(async () => {
        returnedCopy.create();
        surplusCopy.create();
        return {assets: [{uri: returnedCopy.uri}]};
    });

    await pickFiles('library');

    expect(copies.map((copy) => copy.exists)).toEqual([true, true, false]);
});

it("deletes the libraries' unreleased copies with all other files", async () => {
    const imagePickerCopy = Platform.OS === 'ios' ?
            new File(Paths.document.parentDirectory, 'tmp', 'video.mov') :
            new File(Paths.cache, 'rn_image_picker_lib_temp_video.mp4');
    const copies = [imagePickerCopy, new File(Paths.cache, 'DocumentPicker', 'a.pdf'), new File(Paths.cache, 'ImageManipulator', 'a.jpg')];
    copies.forEach((copy) => copy.create({intermediates: true}));

    await fileStorage.deleteAllFiles();

    expect(copies.map((copy) => copy.exists)).toEqual([false, false, false]);
});

it('reports a missing camera', async () => {
    jest.mocked(launchCamera).mockResolvedValue({errorCode: 'camera_unavailable'});

    await expect(pickFiles('camera')).rejects.toMatchObject({code: 'no_camera'});
});

it('shares a copy that has the name of the attachment', async () => {
    await fileExporter.shareFile({...await createLocalFile(), name: 'Отчёт #1.pdf'});

    const [{url}] = jest.mocked(Share.open).mock.lastCall;
    expect([decodeURIComponent(url).split('/').at(-1), await new File(url).text()]).toEqual(['Отчёт #1.pdf', FILE_TEXT]);
});

it('deletes the shared copy with all other files', async () => {
    await fileExporter.shareFile(await createLocalFile());

    await fileStorage.deleteAllFiles();

    expect(getExportDirectory().exists).toBe(false);
});

it('deletes the recordings that expo-audio has written', async () => {
    const recording = new File(Paths.document, Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio', 'draft.aac');
    recording.create({intermediates: true});

    await fileStorage.deleteAllFiles();

    expect(recording.exists).toBe(false);
});

it('saves through Files on iOS, and into a picked directory on Android', async () => {
    const directory = new Directory(Paths.document);
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);

    await fileExporter.saveFile(await createLocalFile());

    const shareOptions = jest.mocked(Share.open).mock.calls.flat().find((options) => options.saveToFiles);
    const savedFile = Platform.OS === 'ios' ? new File(shareOptions.url) : new File(directory, 'report.pdf');
    expect(await savedFile.text()).toBe(FILE_TEXT);
});

it('reports a dismissed picker as a cancelled save', async () => {
    jest.mocked(Share.open).mockRejectedValue(Object.assign(new Error(), {code: 'CANCELLED'}));
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(Object.assign(new Error(), {code: 'ERR_PICKER_CANCELLED'}));

    await expect(fileExporter.saveFile(await createLocalFile())).rejects.toMatchObject({code: 'cancelled'});
});
