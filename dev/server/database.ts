import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { createConnection } from 'mysql2/promise';
import { connectDatabase } from '../../apps/server/src/app';
import { connectionOptions } from '../../apps/server/src/db/address';
import type { Database } from '../../apps/server/src/db/database';

const DEFAULT_NAME = 'hereabouts_dev';
const USUAL_SOCKETS = ['/run/mysqld/mysqld.sock', '/var/lib/mysql/mysql.sock', '/tmp/mysql.sock'];

function localRootUrl(): string {
  const socket = USUAL_SOCKETS.find(path => existsSync(path));
  return socket ? `mysql://root@localhost/?socket=${socket}` : 'mysql://root@127.0.0.1/';
}

/** `DATABASE_URL`, else the local server's root login. `name` picks another database there. */
export function devDatabaseUrl(name?: string): string {
  const url = new URL(process.env.DATABASE_URL || localRootUrl());
  url.pathname = `/${name ?? (url.pathname.slice(1) || DEFAULT_NAME)}`;
  return url.href;
}

async function administer(url: string, statement: string): Promise<void> {
  const { database, ...server } = connectionOptions(url);
  const connection = await createConnection(server);
  try {
    await connection.query(statement, [database]);
  } finally {
    await connection.end();
  }
}

/** Creates the database if it is missing, and migrates it. */
export async function prepareDatabase(url: string): Promise<Database> {
  await administer(
    url,
    'CREATE DATABASE IF NOT EXISTS ?? CHARACTER SET utf8mb4 COLLATE utf8mb4_bin'
  );
  const db = await connectDatabase(url);
  await db.migrate();
  return db;
}

/** Each database has a folder of its own, which is dropped with it. */
export function photoFolderOf(database: string): string {
  return fileURLToPath(
    new URL(`../../data/dev/${encodeURIComponent(database)}.photos`, import.meta.url)
  );
}

export async function dropDatabase(url: string): Promise<void> {
  await administer(url, 'DROP DATABASE IF EXISTS ??');
  await rm(photoFolderOf(String(connectionOptions(url).database)), {
    recursive: true,
    force: true,
  });
}
