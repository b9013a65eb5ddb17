import swagger from '@fastify/swagger';
import { errorSchema } from '@insights/domain/schemas/common';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Api } from './api';

/** Must come before the routes that it describes. */
export async function describeApi(app: Api): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Business Insights', version: '1' },
      components: {
        securitySchemes: { session: { type: 'http', scheme: 'bearer' }, connector: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: (document) => {
      const access = document.route.config?.access;
      const scheme = access === 'connector' ? 'connector' : 'session';
      const security = access === 'open' || access === 'anyone' ? [] : [{ [scheme]: [] }];
      const response = { ...(document.schema?.response as object), default: errorSchema };
      return jsonSchemaTransform({ ...document, schema: { ...document.schema, security, response } });
    },
  });
  app.get('/openapi.json', { config: { access: 'anyone' }, schema: { summary: 'This description' } }, () =>
    app.swagger(),
  );
}
