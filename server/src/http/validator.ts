import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

/** Checks requests with zod's generated parsers. Each is made at its first use, to keep the start short. */
export const compiledValidator: typeof validatorCompiler = (route) => {
  let validate: ReturnType<typeof validatorCompiler> | undefined;
  return (data) => (validate ??= validatorCompiler({ ...route, schema: z.compile(route.schema) }))(data);
};
