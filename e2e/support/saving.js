// Steps round saved routes.

export const field = (app, label) =>
  app.page.getByLabel(label, { exact: true }).filter({ visible: true });

export const inDialog = (app, name) =>
  app.page.getByRole('dialog').getByRole('button', { name, exact: true });

/** Saves the route in the Route Builder. */
export async function saveAs(app, name) {
  await app.button('Save').click();
  await field(app, 'Route name').fill(name);
  await inDialog(app, 'Save').click();
  await app.text(`Saved “${name}” in Routes`).waitFor();
}

/** From any tab to a saved route's detail. */
export async function openSaved(app, name) {
  await app.tab('Routes').click();
  await app.part('saved-route').getByText(name, { exact: true }).click();
  await app.part('map').waitFor();
}
