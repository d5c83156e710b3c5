import { createElement, useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { createFakeDisk } from './createFakeDisk.js';

// Host elements stand in for native views, so that service tests load this file without React Native.
const renderHostView = (testID, props) => createElement('View', { testID, ...props });

function createFakeCamera(device) {
  let pictureCount = 0;

  async function takePicture() {
    if (device.isCameraFailing) throw new Error('isCameraFailing is true');
    pictureCount += 1;
    return device.disk.writeTemporaryFile({ content: `picture ${pictureCount}` });
  }

  function CameraView({ ref, isTorchOn, onReady, onError }) {
    const reportReady = useEffectEvent(() => onReady());
    useImperativeHandle(ref, () => ({ takePicture }));
    useEffect(() => reportReady(), []);
    return renderHostView('camera-view', { isTorchOn, onError });
  }

  const hasPermission = async () => device.hasCameraPermission;
  return { hasPermission, requestPermission: hasPermission, CameraView };
}

/** A PDF's file has a pageCount, an errorCode, or isStalled when it never loads. */
function createFakePdfView(disk) {
  return function PdfView({ ref, uri, pageNumber = 1, onLoad, onPageChange, onError }) {
    const [requestedPageNumber, setRequestedPageNumber] = useState(null);
    useImperativeHandle(ref, () => ({ showPage: setRequestedPageNumber }));
    const loadPdf = useEffectEvent(() => {
      const { pageCount = 3, errorCode, isStalled } = disk.readFile(uri);
      if (errorCode) onError?.(errorCode);
      else if (!isStalled) onLoad?.(pageCount);
    });
    useEffect(() => loadPdf(), [uri]);
    return renderHostView('pdf-view', { uri, pageNumber: requestedPageNumber ?? pageNumber, onPageChange });
  };
}

function createFakeImageEditor(disk) {
  return {
    async encodePage(uri, { shouldRotate = false } = {}) {
      const { content, isCorrupt } = disk.readFile(uri);
      if (isCorrupt) throw new Error(`uri ${uri} is not an image`);
      return disk.writeTemporaryFile({ content: shouldRotate ? `${content} rotated` : content });
    },
  };
}

/** Returns the adapters of a phone in memory, and its state as `device`, which a test may change at any time. */
export function createFakeDevice() {
  const disk = createFakeDisk();
  const device = {
    disk,
    isOffline: false,
    hasCameraPermission: true,
    isCameraFailing: false,
    pickedImages: [{ content: 'image 1' }, { content: 'image 2' }, { content: 'image 3' }],
    pendingImages: [],
    pickedPdf: { content: 'pdf', pageCount: 3, byteCount: 150 * 1024 },
  };

  async function pickPdf() {
    const { pickedPdf } = device;
    return pickedPdf && { uri: disk.writeTemporaryFile(pickedPdf), byteCount: pickedPdf.byteCount };
  }

  return {
    device,
    fileStore: disk.fileStore,
    camera: createFakeCamera(device),
    imagePicker: {
      pickImages: jest.fn(async (maxCount) => device.pickedImages.slice(0, maxCount).map(disk.writeTemporaryFile)),
      getPendingImages: async () => device.pendingImages.splice(0).map(disk.writeTemporaryFile),
    },
    documentPicker: { pickPdf: jest.fn(pickPdf) },
    imageEditor: createFakeImageEditor(disk),
    network: { isOffline: async () => device.isOffline },
    PdfView: createFakePdfView(disk),
    KeepAwake: () => renderHostView('keep-awake'),
  };
}
