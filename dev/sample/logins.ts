import type {Role} from '@cratewell/domain';

/** The sample business's members. Each signs in with `TEST_PASSWORD`. */
export const SAMPLE_LOGINS: Record<Role, {email: string; name: string}> = {
  admin: {email: 'admin@cratewell.example', name: 'Amara Okafor'},
  manager: {email: 'manager@cratewell.example', name: 'Dana Mercer'},
  cashier: {email: 'cashier@cratewell.example', name: 'Luis Ortega'},
  clerk: {email: 'clerk@cratewell.example', name: 'Priya Nair'},
  purchaser: {email: 'purchaser@cratewell.example', name: 'Tom Lindqvist'},
};

export const SAMPLE_MANAGER_PIN = '246810';
