const { SourceMap } = require('node:module');
const { parseSync, traverse } = require('@babel/core');
const REVIEWED_USES = require('./reviewedUses');

const words = (text) => new Set(text.split(/\s+/));

const FROM_HERMES = `AggregateError Array ArrayBuffer BigInt BigInt64Array BigUint64Array Boolean DataView
  Date Error EvalError Float32Array Float64Array Function HermesInternal Infinity Int16Array Int32Array
  Int8Array JSON Map Math NaN Number Object Promise Proxy RangeError ReferenceError Reflect RegExp Set
  String Symbol SyntaxError TextEncoder TypeError URIError Uint16Array Uint32Array Uint8Array
  Uint8ClampedArray WeakMap WeakRef WeakSet arguments atob btoa decodeURI decodeURIComponent encodeURI
  encodeURIComponent escape globalThis isFinite isNaN parseFloat parseInt undefined unescape`;

/** `window`, `navigator` and `URL` are left out, since React Native has only part of each. */
const FROM_REACT_NATIVE = `AbortController AbortSignal Blob ErrorUtils File FileReader FormData Headers
  Request Response WebSocket XMLHttpRequest __d __r cancelAnimationFrame cancelIdleCallback
  clearImmediate clearInterval clearTimeout console fetch global performance queueMicrotask
  requestAnimationFrame requestIdleCallback setImmediate setInterval setTimeout`;

const PROVIDED = words(`${FROM_HERMES} ${FROM_REACT_NATIVE}`);

const DOUBTFUL_STATICS =
  words(`AbortSignal.abort AbortSignal.any AbortSignal.timeout Array.fromAsync
  Error.isError Map.groupBy Math.sumPrecise Object.groupBy Promise.try Promise.withResolvers
  RegExp.escape Response.json Uint8Array.fromBase64`);

const DOUBTFUL_METHODS = words(`getReader isSubsetOf isSupersetOf localeCompare
  symmetricDifference throwIfAborted toBase64 toLocaleDateString toLocaleString toLocaleTimeString
  toSorted toWellFormed`);

/** Calls back with each global or built-in that the code uses and a phone may not have. */
function visitDoubtfulUses(code, onUse) {
  const isGlobal = (path, name) => !path.scope.getBinding(name);
  traverse(parseSync(code, { configFile: false, babelrc: false, sourceType: 'script' }), {
    ReferencedIdentifier(path) {
      const { name, loc } = path.node;
      const isProbe = path.parent.operator === 'typeof';
      if (!PROVIDED.has(name) && !isProbe && isGlobal(path, name)) onUse(name, loc.start);
    },
    'MemberExpression|OptionalMemberExpression'({ node: { object, property, loc } }) {
      const fullName = `${object.name}.${property.name}`;
      if (DOUBTFUL_STATICS.has(fullName)) onUse(fullName, loc.start);
      if (DOUBTFUL_METHODS.has(property.name)) onUse(`.${property.name}`, loc.start);
    },
  });
}

function findUnreviewedUses(code, sourceMap) {
  const positions = new SourceMap(sourceMap);
  const uses = new Set();
  visitDoubtfulUses(code, (name, { line, column }) => {
    const source = positions.findEntry(line - 1, column).originalSource ?? 'Metro’s prelude';
    const owner = source.match(/.*node_modules\/((?:@[^/]+\/)?[^/]+)/)?.[1] ?? source;
    if (!words(REVIEWED_USES[owner] ?? '').has(name)) uses.add(`  ${name} in ${source}`);
  });
  return [...uses];
}

module.exports = { findUnreviewedUses };
