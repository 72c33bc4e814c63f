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

    // Only the server creates a suggestion, because it enforces the limit on pending ones.
    match /suggestions/{suggestionId} {
      function isOwnPendingSuggestion() {
        return isOwner(resource.data.memberId) && resource.data.status == 'pending';
      }

      // A pattern counts code points, as the app's form does. size() counts an emoji twice.
      function isText(value, maxLength) {
        return value is string && value.matches('\\P{Cc}{0,' + string(maxLength) + '}');
      }

      function isRequiredText(value, maxLength) {
        return isText(value, maxLength) && value.trim() != '';
      }

      // The limits are SUGGESTION_MAX_LENGTHS in contracts/.
      function isValidTextEdit() {
        let edited = request.resource.data;
        return edited.diff(resource.data).affectedKeys().hasOnly(['title', 'author', 'identifier', 'reason'])
          && isRequiredText(edited.title, 300)
          && isRequiredText(edited.author, 200)
          && isText(edited.identifier, 200)
          && isText(edited.reason, 300);
      }

      allow read: if isStaff() || isOwner(resource.data.memberId);
      // Lets the owner's transaction find out that the document has already been deleted.
      allow get: if resource == null && request.auth != null && hasSession();
      allow update: if isOwnPendingSuggestion() && isValidTextEdit();
      allow delete: if isOwnPendingSuggestion();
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
