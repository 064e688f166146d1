const SETTING = 'HEREABOUTS_SERVER_URL';

function checkAddress({ address = '', allowCleartext }) {
  const url = URL.parse(address);
  if (!url || !['http:', 'https:'].includes(url.protocol)) {
    throw new Error(`Set ${SETTING} to the server's address, such as https://chat.example.org`);
  }
  if (url.protocol === 'http:' && !allowCleartext) {
    throw new Error(`${SETTING} must start with https:// in a release build`);
  }
  if (url.href !== url.origin + url.pathname) {
    throw new Error(`${SETTING} must hold no login, query or fragment`);
  }
  return url.href.replace(/\/+$/, '');
}

/** A Babel plugin that writes the server's address into the bundle, or fails the build. */
module.exports = ({ types }, options) => ({
  name: 'inline-server-url',
  visitor: {
    MemberExpression(path) {
      if (path.matchesPattern(`process.env.${SETTING}`)) {
        path.replaceWith(types.stringLiteral(checkAddress(options)));
      }
    },
  },
});
