import { openPhone } from './phone';
import { storeTank } from '../factories/tanks';

/** Gives two phones the same tank, which has one line of 10 straws. */
export async function shareTank() {
  const owner = await openPhone();
  const technician = await openPhone();
  const { tankId, lineIds } = await storeTank(owner.database, {}, [{ straws: 10 }]);
  const scope = { kind: 'tank', id: tankId } as const;
  await technician.importFile(await owner.exportFile(scope));
  const exportTank = () => technician.exportFile(scope);
  const listRecounts = async () =>
    (await owner.previewFile(await exportTank())).recountRequests.map(
      ({ combinedCount }) => combinedCount,
    );
  return { owner, technician, tankId, lineId: lineIds[0]!, scope, exportTank, listRecounts };
}
