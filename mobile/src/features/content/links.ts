const WEB_URL_PATTERN = /^https?:\/\/(?:[^\s/?#]*@)?(?:www\.)?([^\s/?#]+)\S*$/i;
const SOURCE_URL_SEPARATOR = ': ';

type ParsedSource = { description: string; link?: { url: string; host: string } };

/** Returns undefined unless `url` is http or https, the only schemes that an article may open. */
export function getWebHost(url: string): string | undefined {
  return WEB_URL_PATTERN.exec(url)?.[1];
}

/** Reads `description: URL`, a bare URL, or a description with no link. */
export function parseSource(source: string): ParsedSource {
  const separatorIndex = source.indexOf(`${SOURCE_URL_SEPARATOR}http`);
  const hasDescription = separatorIndex > 0;
  const url = hasDescription ? source.slice(separatorIndex + SOURCE_URL_SEPARATOR.length) : source;
  const host = getWebHost(url);
  if (host === undefined) return { description: source };
  return {
    description: hasDescription ? source.slice(0, separatorIndex) : url,
    link: { url, host },
  };
}
