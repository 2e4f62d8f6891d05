const mockOnEvaluate = jest.fn();
jest.mock('./BarcodeCamera', () => mockOnEvaluate());

test('importing the view does not evaluate the camera code', () => {
  require('./PhoneCameraView');

  expect(mockOnEvaluate).not.toHaveBeenCalled();
});
