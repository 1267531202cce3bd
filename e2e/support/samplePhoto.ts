import path from 'node:path';

export const SAMPLE_PHOTO_PATH = path.join(__dirname, 'armchair.jpg');
