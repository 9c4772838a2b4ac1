const {json} = require('node:stream/consumers');

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];
const LOOPBACK_HOST = /^(127\.0\.0\.1|localhost|\[::1\]):\d+$/;
const MAX_REQUEST_BYTE_COUNT = 16 * 1024 * 1024;

/** The `Host` check rejects a foreign name that resolves to loopback. */
function isLocalSameOrigin({socket, headers}) {
  return (
    LOOPBACK_ADDRESSES.includes(socket.remoteAddress) &&
    LOOPBACK_HOST.test(headers.host) &&
    headers.origin === `http://${headers.host}`
  );
}

function sendText(response, statusCode, text) {
  response.writeHead(statusCode, {'Content-Type': 'text/plain'}).end(text);
}

/** Answers `POST {html, layout}` with a PDF. */
async function handlePrintRequest(request, response) {
  if (request.method !== 'POST' || !isLocalSameOrigin(request)) {
    return sendText(response, 403, 'Expected a same-origin POST on loopback');
  }
  if (!(Number(request.headers['content-length']) <= MAX_REQUEST_BYTE_COUNT)) {
    return sendText(response, 413, `Expected Content-Length <= ${MAX_REQUEST_BYTE_COUNT}`);
  }
  const body = await json(request).catch(() => null);
  const {width, height, margin} = body?.layout ?? {};
  if (typeof body?.html !== 'string' || ![width, height, margin].every(Number.isFinite)) {
    return sendText(response, 400, 'Expected JSON: {html, layout: {width, height, margin}}');
  }
  try {
    // Playwright is slow to load, so the dev server starts without it.
    const pdf = await require('./printHtml').printHtml(body.html, body.layout);
    response.writeHead(200, {'Content-Type': 'application/pdf'}).end(pdf);
  } catch (error) {
    console.error(error);
    sendText(response, 500, error.message);
  }
}

const previewRoutes = [{name: 'print', path: '/print', middleware: handlePrintRequest}];

module.exports = {previewRoutes};
