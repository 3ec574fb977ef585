const FILE_SCHEME = 'file://';

/** The libraries return either a path or a percent-encoded URI, depending on the platform. */
export function toFileUri(pathOrUri: string): string {
  return pathOrUri.startsWith(FILE_SCHEME)
    ? pathOrUri
    : FILE_SCHEME + encodeURI(pathOrUri);
}

export function toFilePath(uri: string): string {
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}
