export function MachineListScreen() {
  return null;
}
