export const PASSWORD = 'danjang-dev';

export const LOGINS = {
  host: { email: 'host@danjang.test', name: 'Kim Minji', role: 'host' },
  manager: { email: 'manager@danjang.test', name: 'Park Jisoo', role: 'manager' },
  backup: { email: 'backup@danjang.test', name: 'Lee Hyunwoo', role: 'manager' },
} as const;
