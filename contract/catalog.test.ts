import { bullSchema } from './catalog';

const bull = {
  id: 'b1',
  code: '',
  name: 'Cedar Rim Landmark',
  regNumber: '90134100',
  breed: 'angus',
  sire: '',
  dam: '',
  photoUrls: [],
  videoUrls: [],
  progenyPhotoUrls: [],
  gestationDays: null,
  catalogVersion: '1',
};

describe('bullSchema', () => {
  test('reads an unknown breed as other', () => {
    expect(bullSchema.parse({ ...bull, breed: 'wagyu' }).breed).toBe('other');
  });

  test('ignores an unknown field', () => {
    expect(bullSchema.parse({ ...bull, price: 30 })).toEqual(bull);
  });
});
