const PRODUCT = /^(apps\/mobile|packages)\//;
const TEST_FILE = /\.test\.tsx?$/;
const LIBRARY = /^node_modules\/(?!(react-native-web|react-dom)\/)/;

/** The files of a bundle that are neither the product's own nor a library for phones. */
export function findStraySources(sources: string[]): string[] {
  return sources.filter(file => (PRODUCT.test(file) ? TEST_FILE.test(file) : !LIBRARY.test(file)));
}
