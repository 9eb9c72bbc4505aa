import { parseConfig, serverConfigSchema } from './config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/mastrino',
  MEDIA_DIRECTORY: '/media',
};

function parseVariables(variables: Record<string, string>) {
  return parseConfig(serverConfigSchema, { ...REQUIRED_VARIABLES, ...variables });
}

it('applies the defaults', () => {
  expect(parseVariables({})).toEqual({
    ...REQUIRED_VARIABLES,
    PORT: 3000,
    TRUSTED_PROXIES: ['loopback'],
    LOG_LEVEL: 'info',
  });
});

it('names every missing variable', () => {
  expect(() => parseConfig(serverConfigSchema, {})).toThrow(
    /^DATABASE_URL is not set: expected a URL .*\nMEDIA_DIRECTORY is not set: expected /,
  );
});

it('treats an empty variable as unset', () => {
  expect(parseVariables({ SMTP_URL: '' }).SMTP_URL).toBeUndefined();
});

it('reads a list of proxies', () => {
  const config = parseVariables({ TRUSTED_PROXIES: '10.0.0.0/8, ::1,uniquelocal' });
  expect(config.TRUSTED_PROXIES).toEqual(['10.0.0.0/8', '::1', 'uniquelocal']);
});

it.each([
  ['DATABASE_URL', 'mysql://localhost/mastrino'],
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['PORT', '80.5'],
  ['SMTP_URL', 'mail.example.com'],
  ['MAIL_FROM', 'Mastrino'],
  ['TRUSTED_PROXIES', 'true'],
  ['LOG_LEVEL', 'verbose'],
])('refuses %s=%s', (name, value) => {
  expect(() => parseVariables({ [name]: value })).toThrow(`${name} is invalid: expected `);
});

it('does not quote an invalid value, which may hold a password', () => {
  expect(() => parseVariables({ SMTP_URL: 'imap://user:s3cret@host' })).toThrow(/^(?!.*s3cret)/s);
});
