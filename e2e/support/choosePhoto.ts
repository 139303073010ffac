import { getStarterImagePath } from '../../server/src/modules/content/starterFiles';

export async function choosePhoto(app) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.getButton('Choose a photo').click();
  await (await fileChooser).setFiles(getStarterImagePath('orion-nebula.jpg'));
  await app.getButton('Remove the photo').waitFor();
}
