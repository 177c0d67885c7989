import { TimeoutError } from "p-timeout";
import { expect, it, vi } from "vitest";

import { exportFiles } from "./exportFiles";
import { planExport } from "./planExport";
import { createFakeDevice } from "../../../test/fakes/createFakeDevice";
import { createExportRequest } from "../../../test/support/testCards";

function createExporter() {
  const { adapters, disk } = createFakeDevice();
  const captureImage = vi.fn(adapters.viewCapture.captureView);
  const runExport = (request, context) =>
    exportFiles(request, planExport(request.card, request.options), {
      adapters,
      captureImage,
      ...context
    });
  return { adapters, disk, captureImage, runExport };
}

function createGroupRequest(personCount, options) {
  return createExportRequest(
    { additionalRecipients: Array.from({ length: personCount }, (_, index) => `Person ${index}`) },
    options
  );
}

it("runs one capture at a time for 200 people", async () => {
  const { adapters, runExport } = createExporter();
  const events = [];
  async function captureImage(subject, options) {
    events.push("start");
    await adapters.viewCapture.captureView(subject, options);
    events.push("end");
  }

  await runExport(createGroupRequest(200, { format: "pdf", layoutKey: "fourPerSheet" }), {
    captureImage
  });

  expect(events).toEqual(Array(200).fill(["start", "end"]).flat());
});

it("captures a card once for a sheet of copies", async () => {
  const { captureImage, runExport } = createExporter();
  await runExport(createExportRequest({}, { format: "pdf", layoutKey: "fourPerSheet" }));
  expect(captureImage).toHaveBeenCalledOnce();
});

it.each([
  ["square", 2480, 2480],
  ["a4", 2480, 3508],
  ["letter", 2550, 3300]
])("captures a %s PDF at %d × %d px", async (sizeKey, width, height) => {
  const { captureImage, runExport } = createExporter();
  await runExport(createExportRequest({}, { format: "pdf", sizeKey }));
  expect(captureImage.mock.calls[0][1].pixelSize).toEqual({ width, height });
});

it("leaves no file when it is cancelled partway", async () => {
  const { disk, runExport } = createExporter();
  const controller = new AbortController();
  const onProgress = ({ completedCount }) => completedCount === 2 && controller.abort();

  await runExport(createGroupRequest(10), { signal: controller.signal, onProgress });

  expect(disk.listPaths()).toEqual([]);
});

it("leaves no file when the disk fills partway", async () => {
  const { disk, runExport } = createExporter();
  const onProgress = ({ completedCount }) => (disk.isFull = completedCount === 2);

  await expect(runExport(createGroupRequest(10), { onProgress })).rejects.toThrow("full");

  expect(disk.listPaths()).toEqual([]);
});

it("rejects a truncated PDF", async () => {
  const { adapters, runExport } = createExporter();
  adapters.pdfRenderer.renderPdf = (_page, path) =>
    adapters.fileStore.writeBytes(path, Buffer.from("%PDF-1.4"));
  await expect(runExport(createExportRequest({}, { format: "pdf" }))).rejects.toThrow("end marker");
});

it("captures again after a timeout", async () => {
  const { captureImage, runExport } = createExporter();
  captureImage.mockRejectedValueOnce(new TimeoutError());
  expect(await runExport(createExportRequest())).toHaveLength(1);
});
