package harness.unit

import expo.modules.sottodns.core.permissions.LocationAccess
import expo.modules.sottodns.core.permissions.PermissionState
import expo.modules.sottodns.core.permissions.locationAccess

class LocationAccessTest {
    private fun accessWith(precise: PermissionState, approximate: Boolean = precise.isGranted, background: Boolean = false) =
        locationAccess(precise, approximate, background)

    fun `an Only this time that has expired counts as not yet asked`() =
        assertEquals(LocationAccess.UNDETERMINED, accessWith(PermissionState(isGranted = false)))

    fun `saying no, once or for good, and choosing approximate all count as denied`() {
        assertEquals(LocationAccess.DENIED, accessWith(PermissionState(isGranted = false, wasRefusedOnce = true)))
        assertEquals(LocationAccess.DENIED, accessWith(PermissionState(isGranted = false, isBlocked = true)))
        assertEquals(LocationAccess.DENIED, accessWith(PermissionState(isGranted = false), approximate = true))
    }

    fun `it is granted only with All the time`() {
        assertEquals(LocationAccess.FOREGROUND, accessWith(PermissionState(isGranted = true)))
        assertEquals(LocationAccess.GRANTED, accessWith(PermissionState(isGranted = true), background = true))
    }
}
