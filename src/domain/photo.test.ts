import { limitPhotoSize } from './photo';

describe('limitPhotoSize', () => {
  it('scales the longest side down to 2,048 px', () => {
    expect(limitPhotoSize({ width: 3024, height: 4032 })).toEqual({ width: 1536, height: 2048 });
  });

  it('does not enlarge a small photo', () => {
    expect(limitPhotoSize({ width: 800, height: 600 })).toEqual({ width: 800, height: 600 });
  });

  it('keeps at least one pixel of a very narrow photo', () => {
    expect(limitPhotoSize({ width: 20_000, height: 2 })).toEqual({ width: 2048, height: 1 });
  });
});
