import { getButton } from "./steps";

/** Presses the button that opens the file picker, and picks a file with the given content. */
export async function pickFile(page, buttonName, fileName, content) {
  const chooserPromise = page.waitForEvent("filechooser");
  await getButton(page, buttonName).click();
  const chooser = await chooserPromise;
  await chooser.setFiles({ name: fileName, mimeType: "text/csv", buffer: Buffer.from(content) });
}

/** A family file as Excel's older CSV format saves it. */
export const WINDOWS_FAMILY_FILE = Buffer.from(
  [
    "NIA;Alumno;Centro;Curso;Tutor 1;Correo tutor 1;Tutor 2;Observaciones",
    "00417;Iñaki Muñoz Vidal;Monteverde;4º Primaria;Begoña Vidal;begona@family.example;Raúl Muñoz",
    "00418;Sofía Peña;La Ribera;2º ESO;Andrés Peña;andres@family.example",
    "00419;Leo Ibáñez;Monteberde;1º Primaria;Eva Ibáñez;eva@family.example",
  ].join("\r\n"),
  "latin1",
);
