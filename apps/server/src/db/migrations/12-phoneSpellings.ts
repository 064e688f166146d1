import type { MigrationInterface, QueryRunner } from 'typeorm';
import { alterOnce, ASCII } from './tablesMigration';

/** Makes Mexican, Argentine and Brazilian numbers findable by their other spelling. */
export class PhoneSpellingsMigration implements MigrationInterface {
  readonly name = 'PhoneSpellings1799280000012';

  async up(runner: QueryRunner): Promise<void> {
    await alterOnce(
      runner,
      'users',
      `ADD otherPhoneHash CHAR(64) ${ASCII} NULL,
         ADD KEY users_otherPhoneHash (otherPhoneHash)`
    );
    await runner.query(
      `UPDATE users SET otherPhoneHash = SHA2(CASE
         WHEN phone REGEXP '^[+]52[0-9]{10}$' THEN INSERT(phone, 4, 0, '1')
         WHEN phone REGEXP '^[+]549[1-3][0-9]{9}$' THEN INSERT(phone, 4, 1, '')
         WHEN phone REGEXP '^[+]54[1-3][0-9]{9}$' THEN INSERT(phone, 4, 0, '9')
         WHEN phone REGEXP '^[+]55[1-9]{2}9[689][0-9]{7}$' THEN INSERT(phone, 6, 1, '')
         WHEN phone REGEXP '^[+]55[1-9]{2}[689][0-9]{7}$' THEN INSERT(phone, 6, 0, '9')
       END, 256)
       WHERE phone LIKE '+5%'`
    );
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('ALTER TABLE users DROP otherPhoneHash');
  }
}
