import { z } from 'zod';
import { LIMITS } from '../../src/api/limits';
import { normalEmail } from '../../src/api/sessions/rules';
import type { Role } from '../../src/api/vocabulary';
import { flag } from '../database/columns';
import type { Database } from '../database/tables';
import { addOrganisation } from './organisations';
import { generatePassword, hashPassword } from './passwords';
import { addUser, changeAccess, userByEmail } from './users';

/** What the provider does to accounts. A refusal is an Error whose message says what to change. */

export async function provisionOrganisation(db: Database, typedName: string): Promise<string> {
  const name = checkedName(typedName, LIMITS.companyNameLength);
  return db.transaction().execute(async (trx) => {
    if (await findOrganisation(trx, name)) throw new Error(`there is already an organisation "${name}"`);
    return addOrganisation(trx, name);
  });
}

export async function listOrganisations(db: Database) {
  const rows = await db
    .selectFrom('organisations')
    .leftJoin('users', 'users.organisationId', 'organisations.id')
    .select(({ fn }) => ['organisations.id', 'name', fn.count('users.id').as('users')])
    .groupBy('organisations.id')
    .execute();
  return rows
    .map((row) => ({ ...row, users: Number(row.users) }))
    .sort((a, b) => a.name.localeCompare(b.name));
}

/** Adds a user, and gives the password to pass on to them. `org` is a name or an id. */
export async function provisionUser(
  db: Database,
  typedEmail: string,
  user: { org: string; name?: string; role: Role },
): Promise<string> {
  const email = normalEmail(typedEmail);
  if (!z.email().max(254).safeParse(email).success)
    throw new Error(`"${typedEmail}" is not an e-mail address`);
  if (await userByEmail(db, email)) throw new Error(`there is already a user ${email}`);

  const password = generatePassword();
  await addUser(db, {
    email,
    role: user.role,
    displayName: checkedName(user.name ?? email.replace(/@.*/, ''), LIMITS.nameLength),
    organisationId: (await knownOrganisation(db, user.org)).id,
    passwordHash: await hashPassword(password),
  });
  return password;
}

export async function listUsers(db: Database, org?: string) {
  const users = db
    .selectFrom('users')
    .innerJoin('organisations', 'organisations.id', 'users.organisationId')
    .select(['email', 'displayName', 'role', 'disabled', 'name as organisation'])
    .orderBy('name')
    .orderBy('email');
  if (org === undefined) return users.execute();
  return users.where('organisationId', '=', (await knownOrganisation(db, org)).id).execute();
}

export async function resetPassword(db: Database, email: string): Promise<string> {
  const { id } = await knownUser(db, email);
  const password = generatePassword();
  await changeAccess(db, id, { passwordHash: await hashPassword(password) });
  return password;
}

export async function setDisabled(db: Database, email: string, disabled: boolean): Promise<void> {
  const user = await knownUser(db, email);
  if (user.disabled !== flag(disabled)) await changeAccess(db, user.id, { disabled: flag(disabled) });
}

async function knownUser(db: Database, email: string) {
  const user = await userByEmail(db, email);
  if (!user) throw new Error(`there is no user ${email}; see "import-duty user list"`);
  return user;
}

async function knownOrganisation(db: Database, nameOrId: string) {
  const organisation = await findOrganisation(db, nameOrId);
  if (!organisation) throw new Error(`there is no organisation "${nameOrId}"; see "import-duty org list"`);
  return organisation;
}

/** Compared here, since the two engines differ on the case of letters beyond ASCII. */
async function findOrganisation(db: Database, nameOrId: string) {
  const wanted = tidy(nameOrId).toLowerCase();
  const organisations = await db.selectFrom('organisations').select(['id', 'name']).execute();
  return organisations.find(({ id, name }) => id === wanted || name.toLowerCase() === wanted);
}

const tidy = (name: string) => name.trim().replace(/\s+/g, ' ');

function checkedName(typed: string, maxLength: number): string {
  const name = tidy(typed);
  if (name === '' || name.length > maxLength)
    throw new Error(`a name must have 1 to ${maxLength} characters`);
  return name;
}
