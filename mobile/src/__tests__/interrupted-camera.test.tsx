import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { launchCameraAsync } from 'expo-image-picker';
import { usePhotoPicker } from '../hooks/usePhotos';
import { keepPhoto } from '../services/kept-photos';
import { switchUserStorage } from '../stores/user-storage';

// As in the picker's Android module: a result that the app missed is held, and is given once.
let mockMissed = null;
jest.mock('expo-image-picker', () => ({
    requestCameraPermissionsAsync: async () => ({ granted: true }),
    launchCameraAsync: jest.fn(() => new Promise(() => undefined)),
    getPendingResultAsync: async () => {
        const missed = mockMissed;
        mockMissed = null;
        return missed;
    }
}));
jest.mock('expo-image-manipulator', () => ({
    SaveFormat: {},
    ImageManipulator: {
        manipulate: (uri) => {
            const image = { width: 800, height: 600, saveAsync: async () => ({ uri }), release: () => undefined };
            return { renderAsync: async () => image, release: () => undefined };
        }
    }
}));
jest.mock('../services/kept-photos', () => ({ keepPhoto: jest.fn() }));

const client = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });
const wrapper = ({ children }) => <QueryClientProvider client={client}>{children}</QueryClientProvider>;

const open = (place, onKept = jest.fn()) => renderHook(() => usePhotoPicker({ place, room: 4, onKept }), { wrapper });

async function photosOnOpening(place) {
    const ids = [];
    const { unmount } = await open(place, (id) => ids.push(id));
    await act(() => new Promise(setImmediate));
    await unmount();
    return ids.map((id) => keepPhoto.mock.calls.find(([kept]) => kept === id)[1]);
}

async function dieBehindTheCamera(place, takenUri) {
    launchCameraAsync.mockClear();
    const { result, unmount } = await open(place);
    await act(async () => result.current.run('camera'));
    await waitFor(() => expect(launchCameraAsync).toHaveBeenCalled());
    await unmount();
    if (takenUri) mockMissed = { canceled: false, assets: [{ uri: takenUri }] };
}

beforeEach(() => switchUserStorage('merchant'));

test('the photo comes back once, and only to the draft that it was taken for', async () => {
    await dieBehindTheCamera('offer:1', 'file:///door.jpg');
    expect(await photosOnOpening('thread:1')).toEqual([]);
    expect(await photosOnOpening('offer:1')).toEqual(['file:///door.jpg']);
    expect(await photosOnOpening('offer:1')).toEqual([]);
});

test('a photo that he never came back for does not reach the next thread', async () => {
    await dieBehindTheCamera('thread:1', 'file:///for-one.jpg');
    await dieBehindTheCamera('thread:2');
    expect(await photosOnOpening('thread:2')).toEqual([]);
});

test('another user of the phone does not get it', async () => {
    await dieBehindTheCamera('offer:2', 'file:///door.jpg');
    await switchUserStorage('another');
    expect(await photosOnOpening('offer:2')).toEqual([]);
});
