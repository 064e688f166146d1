import { cascade, ID, TablesMigration } from './tablesMigration';

export class PulsesMigration extends TablesMigration {
  readonly name = 'Pulses1799280000003';

  protected readonly tables = {
    pulses: `
      id ${ID} NOT NULL PRIMARY KEY,
      creatorId ${ID} NOT NULL,
      clientId ${ID} NULL,
      description VARCHAR(280) NULL,
      lat DECIMAL(6, 4) NOT NULL,
      lng DECIMAL(7, 4) NOT NULL,
      radiusM SMALLINT NOT NULL,
      lifetimeH TINYINT NOT NULL,
      cell INT NOT NULL,
      KEY pulses_cell (cell),
      UNIQUE KEY pulses_clientId (creatorId, clientId),
      ${cascade('PulseRow', 'id', 'conversations')},
      ${cascade('PulseRow', 'creatorId', 'users')}`,
  };
}
