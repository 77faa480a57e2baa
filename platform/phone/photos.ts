import { File } from 'expo-file-system';

import { photoPicker } from '../common/photo-picker';

export const photos = photoPicker((uri) => new File(uri).bytes());
