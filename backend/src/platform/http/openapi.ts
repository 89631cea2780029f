import {problemSchema} from '@amps/core';
import swagger from '@fastify/swagger';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {version} from '../../../../package.json';
import type {Api} from './api';

const problemResponse = {
  description: 'A refusal or a failure',
  content: {'application/problem+json': {schema: {$ref: '#/components/schemas/Problem'}}},
};

export async function describeRoutes(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Amps', version},
      components: {
        securitySchemes: {bearer: {type: 'http', scheme: 'bearer'}},
        schemas: {Problem: z.toJSONSchema(problemSchema) as object},
      },
    },
    transform(input) {
      const {schema, url} = jsonSchemaTransform(input);
      const security = input.route.config?.access === 'public' ? [] : [{bearer: []}];
      const response = {
        200: {description: 'Done'},
        ...(schema?.response as object),
        default: problemResponse,
      };
      return {url, schema: {...schema, security, response}};
    },
  });
  api.get('/openapi.json', {config: {access: 'public'}, schema: {summary: 'This document'}}, () =>
    api.swagger(),
  );
}
