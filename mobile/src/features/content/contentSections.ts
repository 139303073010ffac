import { CONTENT_KINDS, type ContentKind } from '@atiya/core/schemas/content';

import laureateThumbnail from '../../../assets/sections/laureate.jpg';
import learningThumbnail from '../../../assets/sections/learning.jpg';
import manipurScientistThumbnail from '../../../assets/sections/manipur-scientist.jpg';
import storyThumbnail from '../../../assets/sections/story.jpg';

type ContentSection = { title: string; subtitle: string; thumbnail: number };

export const CONTENT_SECTIONS: Record<ContentKind, ContentSection> = {
  learning: {
    title: 'Learning',
    subtitle: 'Start with your first night out',
    thumbnail: learningThumbnail,
  },
  laureate: {
    title: 'Nobel Laureates',
    subtitle: 'The discoveries behind the prizes',
    thumbnail: laureateThumbnail,
  },
  story: {
    title: 'Scientist Stories',
    subtitle: 'Their hardest moments',
    thumbnail: storyThumbnail,
  },
  manipur_scientist: {
    title: 'Manipur Scientists',
    subtitle: 'From home, across many fields',
    thumbnail: manipurScientistThumbnail,
  },
};

export const THUMBNAIL_CREDITS =
  'Images: ESO/Y. Beletsky, TRAPPIST/E. Jehin/ESO and ESO/G. Beccari (CC BY 4.0); Dylan O’Donnell';

export const SECTION_OPTIONS = CONTENT_KINDS.map((kind) => ({
  value: kind,
  label: CONTENT_SECTIONS[kind].title,
}));
