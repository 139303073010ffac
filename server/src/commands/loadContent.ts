import { Command } from 'commander';

import { systemClock } from '../adapters/clock';
import { createFileMediaStorage } from '../adapters/mediaStorage';
import { configSchema, parseConfig } from '../config';
import { encodeImage } from '../media/encodeImage';
import { loadStarterContent } from '../modules/content/loadStarterContent';
import { loadStarterSpots } from '../modules/spots/loadStarterSpots';
import { runWithDatabase } from './runWithDatabase';

export const loadContentCommand = new Command('load-content')
  .description('add the starter articles, featured images and dark-sky spots not loaded before')
  .action(async () => {
    const config = parseConfig(configSchema.pick({ MEDIA_DIRECTORY: true }), process.env);
    const mediaStorage = await createFileMediaStorage(config.MEDIA_DIRECTORY);

    await runWithDatabase(async (database) => {
      const { articleCount, featuredImageCount } = await loadStarterContent({
        database,
        mediaStorage,
        clock: systemClock,
        encodeImage,
      });
      console.log(`Articles added: ${articleCount}`);
      console.log(`Featured images added: ${featuredImageCount}`);
      console.log(`Dark-sky spots added: ${await loadStarterSpots(database)}`);
    });
  });
