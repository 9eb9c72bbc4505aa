const PASSWORD = 'mastrino-dev';

export const DEMO_LOGIN = {
  label: 'Demo account',
  credentials: { email: 'demo@mastrino.example', password: PASSWORD },
};

const EMPTY_LOGIN = {
  label: 'Empty account',
  credentials: { email: 'empty@mastrino.example', password: PASSWORD },
};

export const TEST_LOGINS = [DEMO_LOGIN, EMPTY_LOGIN];
