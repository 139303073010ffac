import { CONVERTED_URI, mockPickedImage } from '../support/mockImagePicker';

import { screen } from '@testing-library/react-native';

import { applyPan, applyZoom } from '@/features/photos/zoomTransform';
import { pickImage } from '@/services/pickImage';

import { apiMock, renderApp, setNetworkConnected, TEST_MEMBER } from '../support/renderApp';
import { fillFields, pressButton } from '../support/userActions';

describe('pickImage', () => {
  it.each([
    [4032, 3024, [[{ width: 2048 }]]],
    [3024, 4032, [[{ height: 2048 }]]],
    [800, 600, []],
  ])(
    'converts a %i×%i HEIC file to a JPEG of at most 2048 px',
    async (width, height, expectedCalls) => {
      const { resize, saveAsync } = mockPickedImage({ width, height });

      const uri = await pickImage();

      expect(uri).toBe(CONVERTED_URI);
      expect(resize.mock.calls).toEqual(expectedCalls);
      expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
    },
  );

  it('refuses a file over 15 MB', async () => {
    mockPickedImage({ fileSize: 15 * 2 ** 20 + 1 });

    await expect(pickImage()).rejects.toThrow('at most 15 MB');
  });

  it('names the supported formats when a file cannot be decoded', async () => {
    mockPickedImage().renderAsync.mockRejectedValue(new Error('Decoding failed'));

    await expect(pickImage()).rejects.toThrow('Choose a JPEG, PNG or HEIC image');
  });
});

describe('Photo Upload', () => {
  beforeEach(async () => {
    mockPickedImage();
    apiMock.onPost('/photos').networkError();
    await renderApp('PhotoUpload', { member: TEST_MEMBER });
    await pressButton('Choose a photo');
    await fillFields({ Title: 'Orion' });
  });

  it('offers one resume, and shows an error when that fails too', async () => {
    await pressButton('Upload photo');
    await pressButton('Resume upload');

    expect(screen.getByText(/The upload failed again/)).toBeOnTheScreen();
    expect(screen.queryByText('Resume upload')).not.toBeOnTheScreen();
    expect(apiMock.history.post).toHaveLength(2);
  });

  it('deletes what an interrupted attempt may have stored before it uploads another image', async () => {
    apiMock.onDelete().reply(404, { code: 'NOT_FOUND', message: 'This is no longer available' });
    await pressButton('Upload photo');
    mockPickedImage({ convertedUri: 'file:///cache/second.jpg' });
    await pressButton('Remove the photo');
    await pressButton('Choose a photo');

    await pressButton('Resume upload');

    const methods = apiMock.history
      .map(({ method }) => method)
      .filter((method) => method !== 'get');
    expect(methods).toEqual(['post', 'delete', 'post']);
  });

  it('says "Needs internet" offline and keeps the title', async () => {
    await setNetworkConnected(false);

    await pressButton('Upload photo');

    expect(screen.getByText('Needs internet')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Orion');
  });
});

describe('zoom of a 2:1 image in a 400×600 viewport', () => {
  const layout = { viewport: { width: 400, height: 600 }, imageAspectRatio: 2 };

  it('keeps the focal point in position', () => {
    const transform = applyZoom({ x: 0, y: 0, scale: 1 }, 4, { x: 300, y: 320 }, layout);

    expect(transform).toEqual({ x: -300, y: -60, scale: 4 });
  });

  it('stops a pan at the edges of the image', () => {
    const transform = applyPan({ x: 0, y: 0, scale: 4 }, { x: 9000, y: -9000 }, layout);

    expect(transform).toEqual({ x: 600, y: -100, scale: 4 });
  });
});
