import {
  cancelPackageContract,
  cancelReservationContract,
  confirmHandoverContract,
  confirmPackagePresentContract,
  correctPackageCountsContract,
  editPackageContract,
  markPickedUpContract,
  postPackageContract,
  reportPackageMissingContract,
  reservePackageContract,
} from '@kapsel/domain/packages';
import {
  getPackageDetails,
  getPhotoBase64,
} from '../services/packages.service';
import { api, defineCallableEndpoint, defineEndpoint } from './api';
import type { DetailsRequest } from './myPackages.types';

/** The myPackages slice applies every reply, so screens read the result there. */
export const packagesApi = api
  .enhanceEndpoints({ addTagTypes: ['PackagePhoto'] })
  .injectEndpoints({
    endpoints: build => ({
      // Private data leaves this cache as soon as no screen uses it.
      getPackageDetails: build.query({
        ...defineEndpoint((backend, { packageId }: DetailsRequest) =>
          getPackageDetails(backend, packageId),
        ),
        keepUnusedDataFor: 0,
      }),
      getPackagePhoto: build.query({
        ...defineEndpoint(getPhotoBase64),
        keepUnusedDataFor: 0,
        providesTags: ['PackagePhoto'],
      }),

      postPackage: build.mutation(defineCallableEndpoint(postPackageContract)),
      editPackage: build.mutation({
        ...defineCallableEndpoint(editPackageContract),
        invalidatesTags: reply => (reply ? ['PackagePhoto'] : []),
      }),
      cancelPackage: build.mutation(
        defineCallableEndpoint(cancelPackageContract),
      ),
      confirmHandover: build.mutation(
        defineCallableEndpoint(confirmHandoverContract),
      ),
      confirmPackagePresent: build.mutation(
        defineCallableEndpoint(confirmPackagePresentContract),
      ),
      correctPackageCounts: build.mutation(
        defineCallableEndpoint(correctPackageCountsContract),
      ),

      reservePackage: build.mutation(
        defineCallableEndpoint(reservePackageContract),
      ),
      cancelReservation: build.mutation(
        defineCallableEndpoint(cancelReservationContract),
      ),
      markPickedUp: build.mutation(
        defineCallableEndpoint(markPickedUpContract),
      ),
      reportPackageMissing: build.mutation(
        defineCallableEndpoint(reportPackageMissingContract),
      ),
    }),
  });

export const {
  useCancelPackageMutation,
  useCancelReservationMutation,
  useConfirmHandoverMutation,
  useConfirmPackagePresentMutation,
  useCorrectPackageCountsMutation,
  useEditPackageMutation,
  useGetPackageDetailsQuery,
  useGetPackagePhotoQuery,
  useMarkPickedUpMutation,
  usePostPackageMutation,
  useReportPackageMissingMutation,
  useReservePackageMutation,
} = packagesApi;
