import { randomBytes } from 'node:crypto';
import { crc32 } from 'node:zlib';
import { HOUR_MS } from '@kapsel/domain/common';
import sharp from 'sharp';
import { encodePhoto } from '../../../functions/src/packages/encodePhoto';
import { buildPhotoBase64, createImage } from '../../factories/buildPhoto';
import { setUpServer } from '../../support/functions/setUpServer';
import { getOutcome } from './getOutcome';
import { createPackageActions } from './packageActions';

const server = setUpServer();
const packages = createPackageActions(server);

const encodeBuffer = buffer => encodePhoto(buffer.toString('base64'));

describe('encoding', () => {
  test('stores a JPEG with orientation 6 and GPS tags upright, with no metadata', async () => {
    const upload = await createImage(80, 40)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitude: '52/1 14/1 22/1' } })
      .jpeg()
      .toBuffer();
    expect((await sharp(upload).metadata()).exif).toBeDefined();

    const { packageId } = await packages.createOpenPackage(
      upload.toString('base64'),
    );

    const { photo } = await packages.readStoredPackage(packageId);
    const { width, height, exif, icc, xmp } = await sharp(
      photo.jpeg,
    ).metadata();
    expect({ width, height, exif, icc, xmp }).toEqual({
      width: 40,
      height: 80,
    });
  });

  test('scales the longer side down to 1600 px', async () => {
    const jpeg = await encodePhoto(await buildPhotoBase64(3200, 800));

    expect(await sharp(jpeg).metadata()).toMatchObject({
      width: 1600,
      height: 400,
    });
  });

  test('fits an image of pure noise into 700 KB', async () => {
    const raw = { width: 1600, height: 1600, channels: 3 };
    const upload = await sharp(randomBytes(1600 * 1600 * 3), { raw })
      .jpeg({ quality: 90 })
      .toBuffer();

    expect((await encodeBuffer(upload)).length).toBeLessThanOrEqual(700_000);
  });

  test('refuses huge dimensions from the header alone', async () => {
    const png = await createImage(8, 8).png().toBuffer();
    // The IHDR chunk: width, height and the checksum over bytes 12 to 28.
    png.writeUInt32BE(30_000, 16);
    png.writeUInt32BE(30_000, 20);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);

    await expect(encodeBuffer(png)).rejects.toMatchObject({
      failure: { code: 'photo_invalid' },
      message: expect.stringContaining('pixel limit'),
    });
  });

  test.each([
    ['text', Buffer.from('not an image')],
    ['an empty file', Buffer.alloc(0)],
    ['a file over 5 MB', Buffer.alloc(5 * 1024 * 1024 + 1)],
    ['an SVG image', Buffer.from('<svg width="8" height="8"></svg>')],
  ])('refuses %s', async (_name, upload) => {
    expect(await getOutcome(encodeBuffer(upload))).toBe('photo_invalid');
  });
});

describe('the photo document', () => {
  test('is kept by an edit that omits the photo', async () => {
    const { giver, packageId } = await packages.createOpenPackage(
      await buildPhotoBase64(),
    );
    const { photo } = await packages.readStoredPackage(packageId);

    const { details } = await packages.editPackage(giver, packageId);

    expect(details.photoPath).toBe(`packages/${packageId}/private/photo`);
    expect((await packages.readStoredPackage(packageId)).photo).toEqual(photo);
  });

  test('is replaced by an edit with a new photo', async () => {
    const { giver, packageId } = await packages.createOpenPackage(
      await buildPhotoBase64(),
    );

    await packages.editPackage(
      giver,
      packageId,
      {},
      await buildPhotoBase64(64, 64),
    );

    const { photo } = await packages.readStoredPackage(packageId);
    expect((await sharp(photo.jpeg).metadata()).width).toBe(64);
  });

  test('is deleted by an edit with a null photo', async () => {
    const { giver, packageId } = await packages.createOpenPackage(
      await buildPhotoBase64(),
    );

    await packages.editPackage(giver, packageId, {}, null);

    expect(await packages.readStoredPackage(packageId)).toMatchObject({
      listing: { hasPhoto: false },
      details: { photoPath: null },
      photo: undefined,
    });
  });

  test('grants the collector access until the reservation ends', async () => {
    const { collector, packageId } = await packages.createReservedPackage(
      await buildPhotoBase64(),
    );

    expect((await packages.readStoredPackage(packageId)).photo).toMatchObject({
      collectorId: collector.id,
      reservedUntil: server.clock.now + 3 * HOUR_MS,
    });
  });

  test('drops a collector who cancels', async () => {
    const { collector, packageId } = await packages.createReservedPackage(
      await buildPhotoBase64(),
    );

    await packages.cancelReservation(collector, packageId);

    expect(
      (await packages.readStoredPackage(packageId)).photo.collectorId,
    ).toBeNull();
  });
});
