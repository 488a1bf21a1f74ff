import { readFileSync } from 'node:fs';
import axios from 'axios';
import { PORTS } from './ports.ts';

const [name, file] = process.argv.slice(2);
const url = `http://127.0.0.1:${PORTS.api}/dev/scenarios`;

async function play(): Promise<string> {
  if (!name) {
    const { data: names } = await axios.get<string[]>(url);
    return [
      'npm run scenario -- NAME [FILE], where NAME is one of:',
      ...names,
    ].join('\n  ');
  }
  const input = file && JSON.parse(readFileSync(file, 'utf8'));
  return (await axios.post<string>(url, { name, input })).data;
}

try {
  console.log(await play());
} catch (error) {
  console.error(
    axios.isAxiosError(error)
      ? (error.response?.data ?? 'Start `npm run dev` first.')
      : String(error),
  );
  process.exitCode = 1;
}
