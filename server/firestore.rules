rules_version = '2';

// Everything not listed here is closed to every client. The server bypasses these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    // An ID token outlives a sign-out by up to an hour, so the session record is what counts.
    function hasSession() {
      let session = get(/databases/$(database)/documents/sessions/$(request.auth.token.sessionId)).data;
      return session.userId == request.auth.uid
        && session.role == request.auth.token.role
        && session.expiresAt > request.time;
    }

    function isOwner(userId) {
      return request.auth != null && request.auth.uid == userId && hasSession();
    }

    function isStaff() {
      return request.auth != null && request.auth.token.role in ['staff', 'admin'] && hasSession();
    }

    match /members/{memberId} {
      allow read: if isStaff() || isOwner(memberId);
    }

    match /photos/{ownerId} {
      allow read: if isStaff() || isOwner(ownerId);
    }

    match /applications/{applicationId} {
      allow read: if isStaff() || isOwner(resource.data.authUserId);
    }

    match /visits/{visitId} {
      allow read: if isStaff() || isOwner(resource.data.memberId);
    }

    match /staffUsers/{staffId} {
      allow read: if isStaff();
    }

    match /dailyCirculation/{date} {
      allow read: if isStaff();
    }

    match /dailyVisits/{date} {
      allow read: if isStaff();
    }
  }
}
