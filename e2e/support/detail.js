/** Opens an application's detail from its card on Home. */
export async function openDetail(page, { formData, reference }) {
  await page
    .getByRole('button', { name: formData.childName ?? reference })
    .click();
}
