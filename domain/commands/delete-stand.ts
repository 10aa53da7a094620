import { deleteBelongings } from './belongings';
import { propose, remove, type Command } from './command';

export function deleteStand(standId: string): Command {
  return (records) =>
    propose('delete', [...deleteBelongings(records, standId), remove('stand', standId)]);
}
