import { z } from 'zod';

const MIN_TOKEN_LENGTH = 24;

const environmentSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be a URL such as postgres://user:password@host:5432/sirebook',
  }),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  TRUSTED_PROXIES: z.string().default('loopback,uniquelocal'),
  PUBLISHER_TOKEN: z
    .string()
    .regex(/^[\x21-\x7e]*$/, 'must contain only printable ASCII characters and no spaces')
    .min(MIN_TOKEN_LENGTH, `must have at least ${MIN_TOKEN_LENGTH} characters`)
    .optional(),
  PUSH_GATEWAY_URL: z.url({ protocol: /^https?$/ }).optional(),
  PUSH_IOS_BUNDLE_ID: z.string().optional(),
});

export interface PushGatewayConfig {
  url: string;
  /** The APNs topic. */
  iosBundleId: string;
}

export interface ServerConfig {
  databaseUrl: string;
  host: string;
  port: number;
  logLevel: string;
  /** Comma-separated addresses, CIDR ranges or range names whose `X-Forwarded-For` is trusted. */
  trustedProxies: string;
  /** Undefined disables the admin endpoints. */
  publisherToken: string | undefined;
  /** Undefined disables push delivery. */
  pushGateway: PushGatewayConfig | undefined;
}

function buildPushGatewayConfig(url: string, iosBundleId: string | undefined): PushGatewayConfig {
  if (!iosBundleId) {
    throw new Error('Invalid configuration. PUSH_IOS_BUNDLE_ID: is required with PUSH_GATEWAY_URL');
  }
  return { url, iosBundleId };
}

/** Treats an empty variable as unset. Throws an error that names every invalid variable. */
export function parseConfig(environment: Record<string, string | undefined>): ServerConfig {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (error) {
    const problems = error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
    throw new Error(`Invalid configuration. ${problems.join('; ')}`);
  }
  return {
    databaseUrl: data.DATABASE_URL,
    host: data.HOST,
    port: data.PORT,
    logLevel: data.LOG_LEVEL,
    trustedProxies: data.TRUSTED_PROXIES,
    publisherToken: data.PUBLISHER_TOKEN,
    pushGateway: data.PUSH_GATEWAY_URL
      ? buildPushGatewayConfig(data.PUSH_GATEWAY_URL, data.PUSH_IOS_BUNDLE_ID)
      : undefined,
  };
}
