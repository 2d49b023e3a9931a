/** Lets plain Node import the catalog's JSON as every bundler does, with no import attribute. */
export async function resolve(specifier, context, nextResolve) {
  const resolved = await nextResolve(specifier, context);
  return specifier.endsWith('.json')
    ? { ...resolved, importAttributes: { type: 'json' } }
    : resolved;
}
