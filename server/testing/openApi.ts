/** Every operation that the server publishes. `path(id)` and `body` are the simplest that its schemas allow. */
export async function publishedRoutes({ request }) {
  const { paths } = (await request('GET', '/openapi.json')).body;
  return Object.entries(paths).flatMap(([template, operations]) =>
    Object.entries(operations).map(([verb, { security, parameters = [], requestBody }]) => {
      const method = verb.toUpperCase();
      const valueOf = (name, id) =>
        parameters.find((parameter) => parameter.name === name).schema.enum?.[0] ?? id;
      const json = requestBody?.content['application/json'];
      return {
        name: `${method} ${template}`,
        method,
        isPublic: security.length === 0,
        forAdmins: Boolean(security[0]?.token.includes('admin')),
        takesId: template.includes('{'),
        path: (id) => template.replace(/{(\w+)}/g, (_, name) => valueOf(name, id)),
        body: json && exampleOf(json.schema),
      };
    }),
  );
}

function exampleOf(schema) {
  if (schema.enum) return schema.enum[0];
  if (schema.anyOf) return exampleOf(schema.anyOf[0]);
  switch ([schema.type].flat()[0]) {
    case 'object':
      return Object.fromEntries(
        (schema.required ?? []).map((key) => [key, exampleOf(schema.properties[key])]),
      );
    case 'array':
      return [exampleOf(schema.items)];
    case 'string':
      return (
        { date: '2024-01-01', 'date-time': '2024-01-01T00:00:00.000Z' }[schema.format] ??
        '1'.repeat(schema.minLength || 1)
      );
    case 'boolean':
      return true;
    default:
      return Math.max(schema.minimum ?? 1, 1);
  }
}
