import { randomUUID } from 'node:crypto';

import { addCalendarDays, getCalendarDate } from '@atiya/core/time/timeZone';

import type { Clock } from '../../adapters/clock';
import type { MediaStorage } from '../../adapters/mediaStorage';
import type { Database } from '../../database/connection';
import type { EncodedImage } from '../../media/encodeImage';
import { storeImage } from '../../media/imageFiles';
import { insertImage } from '../images/queries';
import { claimContentKey } from './loadedContent';
import { getStarterImagePath, readStarterFiles } from './starterFiles';

type Dependencies = {
  /** Must not be a transaction. */
  database: Database;
  mediaStorage: MediaStorage;
  clock: Clock;
  encodeImage: (filePath: string) => Promise<EncodedImage>;
};

type AddedCounts = { articleCount: number; featuredImageCount: number };

type LoadedImage = { id: string; title: string; credit: string };

/** Inserts each starter article and featured image that has never been loaded before. */
export async function loadStarterContent({
  database,
  mediaStorage,
  clock,
  encodeImage,
}: Dependencies): Promise<AddedCounts> {
  const { captions, articles, featuredImages } = await readStarterFiles();
  const today = getCalendarDate(clock.getNow(), 'society');
  const loadedImages = new Map<string, LoadedImage>();

  // The row commits outside the items' transaction: after a rollback it is an abandoned upload,
  // whose files the database deletes.
  async function loadImage(fileName: string): Promise<LoadedImage> {
    const loadedImage = loadedImages.get(fileName);
    if (loadedImage) return loadedImage;
    const caption = captions[fileName];
    if (!caption) throw new Error(`images.yaml has no entry for ${fileName}`);
    const encodedImage = await encodeImage(getStarterImagePath(fileName));
    const storagePath = await storeImage(mediaStorage, encodedImage);
    const image = { id: randomUUID(), ...caption };
    await insertImage(database, { id: image.id, storagePath });
    loadedImages.set(fileName, image);
    return image;
  }

  return database.transaction().execute(async (transaction) => {
    const addedCounts = { articleCount: 0, featuredImageCount: 0 };

    for (const { slug, image, ...article } of articles) {
      if (!(await claimContentKey(transaction, `article/${article.kind}/${slug}`))) continue;
      const { id, title, credit } = await loadImage(image);
      await transaction
        .insertInto('contentItems')
        .values({ ...article, public: true, imageId: id, imageTitle: title, imageCredit: credit })
        .execute();
      addedCounts.articleCount += 1;
    }

    for (const [index, { sourceId, title, image }] of featuredImages.entries()) {
      if (!(await claimContentKey(transaction, `featured-image/${sourceId}`))) continue;
      const { id, credit } = await loadImage(image);
      // The carousel shows the latest date first, so descending dates keep the file's order.
      const date = addCalendarDays(today, -index);
      await transaction
        .insertInto('featuredImages')
        .values({ sourceId, title, imageId: id, credit, date })
        .execute();
      addedCounts.featuredImageCount += 1;
    }
    return addedCounts;
  });
}
